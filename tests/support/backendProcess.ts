import { startDemo } from "@/server/demo";

void startDemo(JSON.parse(process.argv[2])).then(({ origin }) => process.send(origin));
process.on("disconnect", () => process.exit());
