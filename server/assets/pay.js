/* global clearTimeout, document, fetch, location, setTimeout, URL, window */

const CONFIRMATION_RELOAD_MS = 4_000;
const TOKENIZE_TIMEOUT_MS = 15_000;
const CONNECTION_MESSAGE = "We couldn't connect. Check your connection and try again.";

function setUpPaymentForm(form) {
  const button = form.querySelector('button');
  const buttonLabel = button.textContent;
  const errorNotice = form.querySelector('[role="alert"]');
  const frames = [...form.querySelectorAll('iframe')];
  let tokenizeTimer;

  function setBusy(isBusy, errorMessage = '') {
    button.disabled = isBusy;
    button.textContent = isBusy ? 'One moment…' : buttonLabel;
    errorNotice.textContent = errorMessage;
    errorNotice.hidden = errorMessage === '';
  }

  function showSelectedFieldSet() {
    for (const element of form.querySelectorAll('[data-field-set]')) {
      element.hidden = element.dataset.fieldSet !== form.elements.fieldSet.value;
    }
  }

  async function submitToken(token) {
    const response = await fetch(location.pathname, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        token,
        amountCents: Number(form.dataset.amountCents),
        hasConsent: form.elements.hasConsent.checked,
      }),
    });
    // A conflict means that this page is out of date, so both cases load the current state.
    if (response.ok) location.replace(location.pathname);
    else if (response.status === 409) location.replace(`${location.pathname}?changed`);
    else setBusy(false, (await response.json()).userMessage);
  }

  function handleFrameMessage(frame, message) {
    if (message.type === 'resize') {
      if (message.height > 0) frame.style.height = `${message.height}px`;
    } else if (message.type === 'submit') {
      if (!button.disabled) form.requestSubmit();
    } else if (button.disabled) {
      clearTimeout(tokenizeTimer);
      if (message.type !== 'token')
        setBusy(false, message.type === 'error' ? CONNECTION_MESSAGE : '');
      else submitToken(message.token).catch(() => setBusy(false, CONNECTION_MESSAGE));
    }
  }

  form.addEventListener('change', showSelectedFieldSet);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    setBusy(true);
    tokenizeTimer = setTimeout(() => setBusy(false, CONNECTION_MESSAGE), TOKENIZE_TIMEOUT_MS);
    const frame = frames.find(({ hidden }) => !hidden);
    frame.contentWindow.postMessage({ type: 'tokenize' }, new URL(frame.src).origin);
  });
  window.addEventListener('message', (event) => {
    const frame = frames.find(({ contentWindow }) => contentWindow === event.source);
    if (frame && event.origin === new URL(frame.src).origin) handleFrameMessage(frame, event.data);
  });

  // The frames load only now, so that none of their messages precedes the listener.
  for (const frame of frames) frame.src = frame.dataset.src;
  showSelectedFieldSet();
  button.disabled = false;
}

const paymentForm = document.querySelector('#payment-form');
if (paymentForm) setUpPaymentForm(paymentForm);

if (document.querySelector('[data-awaits-confirmation]')) {
  setTimeout(() => location.reload(), CONFIRMATION_RELOAD_MS);
}
