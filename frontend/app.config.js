// WEB_PATH is for a web build that a host serves from a folder, such as /seating.
module.exports = ({ config }) => ({
  ...config,
  experiments: { baseUrl: process.env.WEB_PATH?.replace(/^\/*(.*?)\/*$/, (_, path) => path && `/${path}`) },
});
