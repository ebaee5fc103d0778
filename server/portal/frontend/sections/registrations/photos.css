.photo-gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.5rem, 1fr));
  gap: var(--space-sm);
  width: 100%;

  > a {
    border-radius: var(--radius-control);
    cursor: zoom-in;
  }

  > a img {
    display: block;
    width: 100%;
    border-radius: inherit;
    background: var(--color-neutral-container);
    aspect-ratio: 4 / 3;
    object-fit: cover;
    /* Keeps the stamp of a portrait photo in view. */
    object-position: left bottom;
  }

  > a:hover img {
    filter: brightness(0.92);
  }
}

.photo-list .photo-gallery {
  grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr));
  gap: var(--space-lg);

  > a {
    color: inherit;
    text-decoration: none;
  }
  .media-body {
    margin-top: var(--space-sm);
  }
}

.photo-viewer {
  --focus-color: var(--color-on-brand);
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: var(--space-sm) var(--space-xl) var(--space-xl);
  border: 0;
  background: #06101a;
  color: var(--color-on-brand);

  &[open] {
    display: grid;
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
    gap: var(--space-sm);
  }
  > img {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  .icon-button {
    color: inherit;
    font-size: 1.25rem;
  }
  .icon-button:hover {
    background: rgb(255 255 255 / 15%);
  }
}

.photo-viewer-bar {
  display: flex;
  align-items: center;

  p {
    flex: 1;
  }
}
