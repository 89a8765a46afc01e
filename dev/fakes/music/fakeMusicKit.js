/* global document, window */

// The part of MusicKit on the Web that the link page calls. A dialog replaces Apple's sign-in popup.
const DIALOG_HTML = `
  <form method="dialog" style="padding: 20px">
    <h2>Fake music service</h2>
    <button class="button" value="subscriber">Sign in with a subscription</button>
    <button class="button" value="nonSubscriber">Sign in without a subscription</button>
    <button class="button" value="">Cancel</button>
  </form>`;

function requestUserToken() {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.innerHTML = DIALOG_HTML;
  dialog.style.margin = 'auto';
  dialog.showModal();
  return new Promise((resolve, reject) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      if (dialog.returnValue)
        resolve(`${dialog.returnValue}.${crypto.randomUUID()}`);
      else reject(new Error('AUTHORIZATION_ERROR'));
    });
  });
}

window.MusicKit = {
  async configure({developerToken}) {
    if (!developerToken) throw new Error('developerToken is missing');
  },
  getInstance: () => ({authorize: requestUserToken}),
};
document.dispatchEvent(new Event('musickitloaded'));
