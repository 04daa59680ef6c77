import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const startMailCatcher = async (port, onMail) => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      const { subject, text } = await simpleParser(stream);
      onMail({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text });
      done();
    },
  });
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  return server;
};
