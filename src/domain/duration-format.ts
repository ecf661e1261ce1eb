/** Formats whole seconds as a clock does: "0:07", "28:41" or "1:30:00". */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${secondsText}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`;
}

export function formatSpokenMinutes(minutes: number): string {
  return minutes === 1 ? '1 minute' : `${minutes} minutes`;
}
