// Preloaded into a server under test, so that its parent can move its clocks on.
let aheadMs = 0;
for (const clock of [Date, performance]) {
  const now = clock.now.bind(clock);
  clock.now = () => now() + aheadMs;
}
process.on('message', (ms) => {
  aheadMs += ms;
  process.send('moved');
});
// Never outlive the test, and never keep the server from exiting.
process.on('disconnect', () => process.exit());
process.channel.unref();
