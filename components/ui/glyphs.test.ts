import published from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";
import { GLYPHS } from "./glyphs";

test("each icon has the code that its font gives it", () => {
  expect(published).toMatchObject(GLYPHS);
});
