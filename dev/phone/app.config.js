const { createAppConfig } = require('@plotling/mobile/create-app-config');

const apiUrl = process.env.PUBLIC_URL;
if (!apiUrl)
  throw new Error('PUBLIC_URL is not set: start this entry point with `npm run dev:phone`');

module.exports = ({ projectRoot }) => createAppConfig({ projectDirectory: projectRoot, apiUrl });
