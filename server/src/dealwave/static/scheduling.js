// The server renders times in the founder's last known zone; this shows them in the browser's.
const dayFormat = new Intl.DateTimeFormat(undefined, {dateStyle: 'full'});
const timeFormat = new Intl.DateTimeFormat(undefined, {timeStyle: 'short'});

for (const slot of document.querySelectorAll('[data-start]')) {
  const start = new Date(slot.dataset.start);
  const end = new Date(slot.dataset.end);
  slot.querySelector('[data-day]').textContent = dayFormat.format(start);
  slot.querySelector('[data-time-range]').textContent =
    `${timeFormat.format(start)}–${timeFormat.format(end)}`;
}

for (const label of document.querySelectorAll('[data-time-zone]')) {
  label.textContent = timeFormat.resolvedOptions().timeZone.replaceAll('_', ' ');
}
