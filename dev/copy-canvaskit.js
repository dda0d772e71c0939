// In a browser Skia draws with CanvasKit, which the preview serves from its own origin.
const fs = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  fs.copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(__dirname, 'public', fileName),
  );
}
