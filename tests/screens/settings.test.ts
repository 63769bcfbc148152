import { launchApp, startBackend } from "@/tests/support/phone";

test("night mode turns the text red and survives a relaunch", async () => {
  await startBackend();
  const first = await launchApp("/settings");
  await first.press("Night Mode", "switch");

  const { screen } = await launchApp("/settings");
  expect(screen.getByRole("switch", { name: "Night Mode", checked: true })).toBeTruthy();
  expect(screen.getByText("Units")).toHaveStyle({ color: "#FF0000" });
});
