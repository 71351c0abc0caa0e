const LIST_ID = 'preview-notifications';

const STYLES = {
  list: `position: fixed; top: 8px; left: 50%; z-index: 10; display: grid; gap: 8px;
    width: min(374px, 100vw - 16px); transform: translateX(-50%)`,
  card: `position: relative; display: flex; flex-wrap: wrap; padding: 4px; border-radius: 18px;
    background: #2B2B2E; color: #FFF; font: 14px/1.4 system-ui; box-shadow: 0 8px 24px #0005`,
  button: `min-height: 44px; padding: 8px 12px; border: 0; background: none; color: inherit;
    font: inherit; text-align: left; cursor: pointer`,
};

interface NotificationCard {
  title: string;
  body: string;
  buttons: { label: string; onPress: () => void }[];
  onOpen: () => void;
  onClose: () => void;
}

function createElement(tagName: string, style: string, ...children: (Node | string)[]) {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createButton(style: string, onPress: () => void, ...children: (Node | string)[]) {
  const button = createElement('button', `${STYLES.button}; ${style}`, ...children);
  button.addEventListener('click', onPress);
  return button;
}

function getCardList(): HTMLElement {
  const existingList = document.getElementById(LIST_ID);
  if (existingList) return existingList;
  const list = createElement('aside', STYLES.list);
  list.id = LIST_ID;
  return document.body.appendChild(list);
}

/** Draws a system notification over the page, and returns its element. */
export function showNotificationCard(options: NotificationCard): HTMLElement {
  const { title, body, buttons, onOpen, onClose } = options;
  const heading = createElement('strong', 'display: block', title);
  const closeButton = createButton('position: absolute; right: 4px', onClose, '✕');
  closeButton.ariaLabel = 'Close notification';
  const card = createElement(
    'div',
    STYLES.card,
    createButton('width: 100%; padding-right: 44px', onOpen, heading, body),
    ...buttons.map(({ label, onPress }) => createButton('font-weight: 600', onPress, label)),
    closeButton,
  );
  card.role = 'group';
  card.ariaLabel = `Notification: ${title}`;
  getCardList().prepend(card);
  return card;
}
