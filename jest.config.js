export default {
  projects: ['<rootDir>/packages/*/jest.config.js'],
};
