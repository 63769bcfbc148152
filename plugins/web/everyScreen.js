// The second chunk of the web app. Its parts are one file because Metro loads at launch whatever two chunks share.
export { BackgroundWork } from "@/components/common/BackgroundWork";

export const screens = require.context("../../app", true, /\.tsx$/);
