// npm runs `prepare` after every install in a checkout, which needs no build, and on a clone that it
// installs from a git URL, which does. Only in the second case was npm started outside this folder.
const { execFileSync } = require("node:child_process");
const path = require("node:path");

const root = path.join(__dirname, "..");

if (/^\.\.|^[a-z]:/i.test(path.relative(root, process.env.INIT_CWD ?? root))) {
  execFileSync(process.execPath, ["scripts/run.js", "scripts/buildPackage.ts"], {
    cwd: root,
    stdio: "inherit",
  });
}
