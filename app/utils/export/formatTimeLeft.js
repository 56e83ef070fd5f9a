import { formatCount } from "../text/formatCount";

/** `secondsLeft` is null until the first photo has given a rate. */
export function formatTimeLeft(secondsLeft) {
  if (secondsLeft === null) return "Processing…";
  if (secondsLeft < 10) return "A few seconds left";
  if (secondsLeft < 55) return `About ${Math.round(secondsLeft / 10) * 10} seconds left`;
  return `About ${formatCount(Math.round(secondsLeft / 60), "minute")} left`;
}
