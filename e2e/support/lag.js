/** Runs in the page. Holds back each request, and each part of its reply, for up to `most` ms. */
export const addLag = (most) => {
  const lag = () => new Promise((resume) => setTimeout(resume, most * Math.random() ** 3));
  const { fetch } = globalThis;
  globalThis.fetch = async (resource, options) => {
    const { protocol, origin } = new URL(resource.url ?? resource, location.href);
    if (protocol !== 'http:' || origin === location.origin) return fetch(resource, options);
    await lag();
    const reply = await fetch(resource, options);
    if (!reply.body || reply.status === 204) return reply;
    // Each part's wait begins as it arrives, or a listener's many parts would add theirs up.
    const timed = new TransformStream(
      { transform: (part, stream) => stream.enqueue({ part, due: lag() }) },
      {},
      { highWaterMark: Infinity },
    );
    const late = new TransformStream({
      transform: ({ part, due }, stream) => due.then(() => stream.enqueue(part)),
    });
    return new Response(reply.body.pipeThrough(timed).pipeThrough(late), reply);
  };
};
