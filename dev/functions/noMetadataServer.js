// Without this, firebase-admin looks for Google's metadata server as it loads.
process.env.METADATA_SERVER_DETECTION = 'none';
