// Refuses an oversized file before it is uploaded. The server enforces the same limits.
const MEGABYTE = 1024 * 1024;
const MAX_TOTAL_MB = 300;
const fileInputs = [...document.querySelectorAll('input[type=file]')];

function findSizeError(input) {
  const {limitMb} = input.dataset;
  if ([...input.files].some(file => file.size > limitMb * MEGABYTE)) {
    return `Choose a file of ${limitMb} MB or less.`;
  }
  const allFiles = fileInputs.flatMap(fileInput => [...fileInput.files]);
  const totalBytes = allFiles.reduce((sum, file) => sum + file.size, 0);
  return totalBytes > MAX_TOTAL_MB * MEGABYTE
    ? `Attach at most ${MAX_TOTAL_MB} MB here. You can add more in the app.`
    : '';
}

for (const input of fileInputs) {
  const note = input.nextElementSibling;
  input.addEventListener('change', () => {
    note.textContent = findSizeError(input);
    input.parentElement.classList.toggle('invalid', note.textContent !== '');
    if (note.textContent !== '') {
      input.value = '';
    }
  });
}

document.querySelector('[aria-invalid]')?.focus();
