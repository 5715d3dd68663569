/** Without 0, 1, I, L and O, which people mistake for each other. */
export const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const REFERENCE_LENGTH = 8;

/** A reference as it is stored, from one typed in any case, with any spaces or dashes. */
export const normaliseReference = (typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

/** A reference as it is shown: `K7QM-29XD`. */
export const formatReference = (reference) => `${reference.slice(0, 4)}-${reference.slice(4)}`;
