/** The last item of every technique's `whenToStop`. */
export const CHEST_PAIN_WARNING =
  'If you have chest pain, stop and call your emergency number.';
