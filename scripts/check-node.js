// Plain JavaScript, because a Node that is too old can't load the TypeScript that follows it.
if (Number.parseInt(process.versions.node, 10) < 24) {
  console.error(`Triplicate needs Node 24 or newer, and this is Node ${process.versions.node}.`);
  process.exit(1);
}
