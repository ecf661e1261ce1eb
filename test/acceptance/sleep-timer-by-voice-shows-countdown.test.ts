import { encodeRequestTemplate } from '../../src/domain/widget-request';
import { createWidgetPhone } from '../support/widget-phone';

const CANCEL_BUTTON_JSON = encodeRequestTemplate({
  action: { type: 'cancelSleepTimer' },
  receiverId: 'den',
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTimerByVoice() {
  const setup = await createWidgetPhone();
  const result = await setup.phone.runIntent({ type: 'startSleepTimer', minutes: 15 });
  return { ...setup, result };
}

test('a 15-minute timer reaches the receiver, and the answer says so', async () => {
  const { commands, result } = await startTimerByVoice();
  expect(commands).toEqual(['SLP015']);
  expect(result).toEqual({ isSuccess: true, message: 'Living Room turns off in 15 minutes.' });
});

test('the countdown starts from 15:00 before the answer is given', async () => {
  const { phone } = await startTimerByVoice();
  const { receiverName, endsAt } = phone.countdowns[0];
  expect(receiverName).toBe('Living Room');
  expect(Math.round((endsAt - Date.now()) / 1000)).toBe(15 * 60);
});

test('the countdown keeps its end when a later request connects', async () => {
  const { phone } = await startTimerByVoice();
  const countdown = phone.countdowns[0];
  phone.restartProcess();
  await jest.advanceTimersByTimeAsync(200_000);
  await phone.tapButton(phone.snapshot.buttons.toggleMute);
  expect(phone.countdowns[0]).toEqual(countdown);
});

test('the cancel button stops the timer and removes the countdown, after a restart', async () => {
  const { phone, commands } = await startTimerByVoice();
  phone.restartProcess();
  await phone.tapButton(CANCEL_BUTTON_JSON);
  expect(commands).toEqual(['SLP015', 'SLPOFF']);
  expect(phone.countdowns).toHaveLength(0);
});

test('the countdown stays when the receiver cannot be told to cancel', async () => {
  const { phone, receiver } = await startTimerByVoice();
  receiver.setFaults({ isSilent: true });
  expect(await phone.tapButton(CANCEL_BUTTON_JSON)).toMatchObject({ isSuccess: false });
  expect(phone.countdowns).toHaveLength(1);
});

test('turning the receiver off from a control removes the countdown', async () => {
  const { phone } = await startTimerByVoice();
  phone.restartProcess();
  await phone.tapButton(phone.snapshot.buttons.togglePower);
  expect(phone.countdowns).toHaveLength(0);
});
