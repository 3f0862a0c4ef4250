/* global document, fetch, FormData, location, parent, ResizeObserver, window */

const form = document.querySelector('form');
const inputs = [...form.querySelectorAll('input')];

const FORMATTERS = {
  'cc-number': (text) => text.replace(/\D/g, '').replace(/\d{4}(?=\d)/g, '$& '),
  'cc-exp': (text) => text.replace(/^(\d{2})(\d)/, '$1 / $2'),
};

function setFieldError(input, message = '') {
  input.setAttribute('aria-invalid', String(message !== ''));
  const error = document.getElementById(`${input.name}-error`);
  error.textContent = message;
  error.hidden = message === '';
}

async function tokenizeFields() {
  const response = await fetch(`${location.pathname}/tokens`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
  });
  const { token, fieldErrors = {} } = await response.json();
  for (const input of inputs) setFieldError(input, fieldErrors[input.name]);
  inputs.find((input) => fieldErrors[input.name])?.focus();
  return token ? { type: 'token', token } : { type: 'invalid' };
}

for (const input of inputs) {
  input.addEventListener('input', () => {
    setFieldError(input);
    // Reformatting moves the caret, so an edit in the middle of the text is left alone.
    const formatText = FORMATTERS[input.getAttribute('autocomplete')];
    if (formatText && input.selectionEnd === input.value.length) {
      input.value = formatText(input.value);
    }
  });
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  parent.postMessage({ type: 'submit' }, '*');
});

window.addEventListener('message', async (event) => {
  if (event.source !== parent || event.data?.type !== 'tokenize') return;
  const reply = await tokenizeFields().catch(() => ({ type: 'error' }));
  parent.postMessage(reply, event.origin);
});

new ResizeObserver(() => {
  parent.postMessage({ type: 'resize', height: form.offsetHeight }, '*');
}).observe(form);
