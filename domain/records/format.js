/** The version of the shapes that Firestore and phones store. conversions/ brings older ones up to it. */
export const FORMAT = 2;
