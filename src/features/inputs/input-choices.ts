import { FOLLOW_MAIN_INPUT_CODE, getDefaultInputName, type Input } from '../../domain/inputs';
import type { ZoneId } from '../../domain/zones';

function createUnlistedInput(code: string): Input {
  return { code, displayName: getDefaultInputName(code), visible: true };
}

/** The visible inputs of `zone`, followed by `currentCode` if the receiver does not list it. */
export function listInputChoices(
  inputs: readonly Input[],
  zone: ZoneId,
  currentCode: string | null,
): Input[] {
  const knownInputs =
    zone === 'main' ? [...inputs] : [createUnlistedInput(FOLLOW_MAIN_INPUT_CODE), ...inputs];
  if (currentCode !== null && !knownInputs.some((input) => input.code === currentCode)) {
    knownInputs.push(createUnlistedInput(currentCode));
  }
  return knownInputs.filter((input) => input.visible);
}
