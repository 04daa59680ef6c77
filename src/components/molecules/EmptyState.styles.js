export const stylesFor = ({ space }) => ({
  state: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl + space.lg,
  },
  words: { maxWidth: 320, width: '100%' },
});
