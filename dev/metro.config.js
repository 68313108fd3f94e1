const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo's Fast Refresh server calls this function, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../content'));

module.exports = config;
