import "expo-router/entry";
import { registerGlanceTasks } from "@/hooks/glance/surfaces";

// Here, because the system also starts the app with no screen, just to refresh the widgets.
registerGlanceTasks();
