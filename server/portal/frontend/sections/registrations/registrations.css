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

/* Unlike nowrap, a clamp lets a table cell shrink. */
.single-line {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}

.registration-evidence .photo-gallery {
  grid-template-columns: repeat(auto-fill, minmax(15rem, 1fr));
}

.registration-history {
  .photo-gallery {
    flex: none;
    grid-template-columns: 1fr;
    width: 3.5rem;
  }

  .changes {
    width: 100%;
    font-size: var(--font-small);
  }
  dt {
    margin: var(--space-sm) 0 2px;
    font-weight: 600;
  }
  dd {
    position: relative;
    display: grid;
    justify-items: start;
    gap: 2px;
  }
  :is(del, ins) {
    padding: 2px var(--space-sm);
    border-radius: 6px;
  }
  del {
    background: var(--color-error-container);
  }
  ins {
    background: var(--color-success-container);
    text-decoration: none;
  }
}

@media (width >= 1100px) {
  .narrow-only {
    display: none;
  }
}
