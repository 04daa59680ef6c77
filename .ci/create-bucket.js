import { AwsClient } from 'aws4fetch';

const client = new AwsClient({
  accessKeyId: process.env.TEST_MEDIA_ACCESS_KEY,
  secretAccessKey: process.env.TEST_MEDIA_SECRET_KEY,
  service: 's3',
  region: 'us-east-1',
});
const { ok, status } = await client.fetch(process.env.TEST_MEDIA_BUCKET_URL, { method: 'PUT' });
if (!ok) throw new Error(`The media store answered ${status}.`);
