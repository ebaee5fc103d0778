.public {
  --control-height: 3rem;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-xl);
  padding-bottom: var(--space-xxl);
}

.public-header {
  --focus-color: var(--color-on-brand);
  display: grid;
  place-content: end center;
  justify-items: center;
  gap: var(--space-xs);
  width: 100%;
  min-height: 40dvh;
  padding: var(--space-xxl) var(--space-lg) 8rem;
  background: linear-gradient(var(--color-brand) 10%, var(--color-brand-deep));
  color: var(--color-on-brand);
  clip-path: ellipse(max(85%, 32rem) 100% at 50% 0);

  .brand {
    gap: var(--space-md);
    font-size: 2.125rem;
  }
}

.card.public-card {
  --card-padding: clamp(1.25rem, 5vw, 2rem);
  position: relative;
  width: min(27rem, 100% - var(--space-xxl));
  margin-top: -7.5rem;
  border-radius: var(--radius-map-card);
  box-shadow: var(--shadow-floating);

  h1 {
    font-size: var(--font-title);
  }

  .empty-state {
    padding: var(--space-sm) 0;
  }
}
