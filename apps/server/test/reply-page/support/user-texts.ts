/** Texts that fit every field, and that a page or a calendar file could mistake for its syntax. */
export const USER_TEXTS = [
  '</textarea></title><img src=x>',
  `" autofocus a='&amp;`,
  'a,b;c\\n END:VEVENT',
  '👩‍❤️‍👨🎉 שלום مرحبا',
];
