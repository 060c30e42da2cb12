// npm runs `prepare`, and not `prepack`, when it installs from git; but it also runs it on
// every `npm ci`, where nothing should be built. Only the git case sets this variable.
if (process.env._PACOTE_NO_PREPARE_) {
  process.argv.splice(1, Infinity, "scripts/run.js", "package");
  await import("./run.js");
}
