const POLL_INTERVAL_MS = 1000;
const frames = [...document.querySelectorAll('iframe')];

function createElement(tagName, textContent, onclick = null) {
  return Object.assign(document.createElement(tagName), { textContent, onclick });
}

function createCopyButton(text) {
  return createElement('button', text, () => navigator.clipboard.writeText(text));
}

function tapNotification({ event, plotId }) {
  for (const frame of frames) frame.contentWindow.postMessage({ event, plotId }, frame.src);
}

const rowRenderers = {
  logins: ({ description, contact, code }) => [
    createElement('small', description),
    ...[contact, code].filter(Boolean).map(createCopyButton),
  ],
  otherCodes: ({ purpose, contact, code }) => [
    createElement('small', purpose === 'invite' ? 'Invite' : 'One-time code'),
    createCopyButton(contact.address),
    createCopyButton(code),
  ],
  pushes: (push) => [
    createElement('small', push.title),
    createElement('button', push.body, () => tapNotification(push)),
  ],
};

let renderedStateText = '';

async function refreshPanel() {
  const stateText = await (await fetch('/state')).text();
  if (stateText === renderedStateText) return;
  renderedStateText = stateText;
  for (const [listId, entries] of Object.entries(JSON.parse(stateText))) {
    const rows = entries.map((entry) => {
      const row = document.createElement('li');
      row.append(...rowRenderers[listId](entry));
      return row;
    });
    document.getElementById(listId).replaceChildren(...rows);
  }
}

/** Loads both phones once Metro accepts connections. */
async function loadPhones() {
  const urls = await (await fetch('/phones')).json();
  await fetch(urls[0], { mode: 'no-cors' }).then(
    () => frames.forEach((frame, index) => (frame.src = urls[index])),
    () => setTimeout(loadPhones, POLL_INTERVAL_MS),
  );
}

setInterval(refreshPanel, POLL_INTERVAL_MS);
await Promise.all([refreshPanel(), loadPhones()]);
