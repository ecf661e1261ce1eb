import { pressControl } from '../support/controls';
import { renderConnectedApp } from '../support/render-app';

test.each([
  { row: /^Speaker preset/, option: 'Preset 2', expected: 'SPPR 2' },
  { row: /^Dialog enhancer/, option: 'High', expected: 'PSDEH HIGH' },
  { row: /^HDMI output/, option: 'Output 2', expected: 'VSMONI2' },
  { row: /^Front display/, option: 'Dark', expected: 'DIM DAR' },
])('choosing $option on the Sound screen sends $expected', async ({ row, option, expected }) => {
  const { listCommands } = await renderConnectedApp({ initialUrl: '/sound' });
  await pressControl('button', row);
  await pressControl('radio', option);
  expect(listCommands()).toEqual([expected]);
});
