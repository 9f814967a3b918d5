module.exports = {
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/lib/database/schema/*.ts',
  out: './src/lib/database/migrations',
};
