import {getElement} from '../../shell/dom';

const STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};

/** Opens the gallery's photos in its dialog instead of following their links. */
export function mountPhotoGallery(gallery: HTMLElement): void {
  const links = [...gallery.querySelectorAll<HTMLAnchorElement>(':scope > a')];
  const viewer = getElement<HTMLDialogElement>(gallery, 'dialog');
  let currentIndex = 0;

  function showPhoto(index: number): void {
    currentIndex = (index + links.length) % links.length;
    const link = links[currentIndex];
    const {alt} = getElement<HTMLImageElement>(link, 'img');
    Object.assign(getElement(viewer, 'img'), {src: link.href, alt});
    getElement<HTMLAnchorElement>(viewer, 'a').href = link.href;
    getElement(viewer, 'p').textContent =
      `${currentIndex + 1} / ${links.length} · ${alt}`;
  }

  links.forEach((link, index) =>
    link.addEventListener('click', event => {
      if (!event.ctrlKey && !event.metaKey) {
        event.preventDefault();
        showPhoto(index);
        viewer.showModal();
      }
    }),
  );
  for (const button of viewer.querySelectorAll<HTMLElement>('[data-step]')) {
    button.addEventListener('click', () =>
      showPhoto(currentIndex + Number(button.dataset.step)),
    );
  }
  viewer.addEventListener('keydown', ({key}) => {
    const step = STEPS_BY_KEY[key];
    if (step) {
      showPhoto(currentIndex + step);
    }
  });
}
