const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "0:14.2", or from an hour "1:02:14". */
export function formatTime(seconds: number): string {
  const tenths = Math.floor(Math.round(seconds * 1000) / 100);
  const whole = Math.floor(tenths / 10);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${twoDigits(whole % 60)}`
    : `${minutes}:${twoDigits(whole % 60)}.${tenths % 10}`;
}
