.registration-picture {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;

  img {
    width: 3rem;
    height: 3rem;
    border-radius: var(--radius-control);
    background: var(--color-neutral-container);
    object-fit: cover;
  }

  img + .badge {
    position: absolute;
    right: -0.375rem;
    bottom: -0.25rem;
    width: 1.5rem;
    height: 1.5rem;
    border: 2px solid var(--color-card);
    font-size: 0.625rem;
  }
}

.registration-evidence .photo-gallery {
  grid-template-columns: repeat(auto-fill, minmax(15rem, 1fr));
}

.registration-history .photo-gallery {
  flex: none;
  grid-template-columns: 1fr;
  width: 3.5rem;
}
