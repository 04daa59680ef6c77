// The codes that Firebase gives when the server cannot be reached, or cannot be told from that.
const UNREACHABLE = ['unavailable', 'deadline-exceeded', 'unknown', 'internal'];

export const describeError = (t, { code, details }) =>
  t([`errors:${UNREACHABLE.includes(code) ? 'offline' : code}`, 'errors:unexpected'], {
    ...details,
  });
