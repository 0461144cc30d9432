@import '@fontsource/dm-sans/500.css';
@import '@fontsource/dm-sans/600.css';
@import '@fontsource/dm-sans/700.css';
@import '@fontsource/poppins/400.css';
@import '@fontsource/poppins/500.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply break-words bg-page text-sm text-ink antialiased;
  }

  html:has([data-action-bar]) {
    --action-bar-height: 5rem;
    scroll-padding-bottom: 6.5rem;
  }

  /* The bar itself lies in that padding, and focusing its buttons must not scroll the page. */
  [data-action-bar] * {
    scroll-margin-bottom: -6.5rem;
    scroll-margin-top: 6.5rem;
  }

  /* A date's calendar button takes the focus without giving it to the input. */
  :focus-visible,
  input[type='date']:focus-within {
    @apply outline outline-2 outline-offset-2 outline-accent;
  }
}

@layer utilities {
  /* Secondary text is too faint on this tint in the dark, so it takes the tint's own grey. */
  .hover-tint:hover:not([aria-current], [aria-selected='true']) {
    --secondary: var(--grey);
    @apply bg-grey-tint;
  }
}
