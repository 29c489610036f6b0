const { createAppConfig } = require('./create-app-config');

const apiUrl = process.env.PUBLIC_URL;
if (!apiUrl) throw new Error("PUBLIC_URL is not set: it must be the server's address");

module.exports = ({ projectRoot }) => createAppConfig({ projectDirectory: projectRoot, apiUrl });
