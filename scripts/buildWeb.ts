import { buildWebApp } from "./build/webApp";

void buildWebApp();
