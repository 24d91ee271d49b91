// Speaks the encoder process's protocol. Empty input makes it crash.
/* global process */
process.on('message', (pixels) => {
  if (pixels.length === 0) process.exit(7);
  process.send(Float32Array.from(pixels));
});
if (process.argv[2] === 'fail') process.exit(3);
process.send('ready');
