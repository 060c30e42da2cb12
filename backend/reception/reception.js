const POLL_MS = 3000;
const TIMEOUT_MS = 8000;

const [gym, qr, code, status] = ["gym", "qr", "code", "status"].map((id) =>
  document.getElementById(id),
);

function say(message, stale) {
  if (status.textContent !== message) status.textContent = message;
  document.body.classList.toggle("stale", stale);
}

async function refresh() {
  // The key is in the fragment, which browsers never send, so it reaches no log.
  const response = await fetch("/reception/code", {
    headers: { authorization: `Bearer ${location.hash.slice(1)}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status === 401) {
    qr.hidden = true;
    code.textContent = "";
    say(
      "This reception link is incomplete or was revoked. An admin can make a new one in the app, under Keys.",
      true,
    );
    return;
  }
  if (!response.ok) throw new Error(`Status ${response.status}`);
  const current = await response.json();
  gym.textContent = current.gymName;
  if (code.textContent !== current.code) {
    qr.src = `data:image/svg+xml,${encodeURIComponent(current.qrSvg)}`;
    qr.hidden = false;
    code.textContent = current.code;
  }
  say("Open the app and tap Check in. No camera? Type the code.", false);
}

async function poll() {
  await refresh().catch(() =>
    say(
      "No connection to the gym's server. This code may be out of date.",
      true,
    ),
  );
  setTimeout(poll, POLL_MS);
}

await poll();
