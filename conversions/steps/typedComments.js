const withCommentAsText = (draft) => ({ ...draft, values: null, texts: draft.values });

export const typedComments = { drafts: { Ticket: withCommentAsText, Order: withCommentAsText } };
