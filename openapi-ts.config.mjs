// The zod plugin's output is valid JavaScript; `generate:api` moves it to src/api/schemas.gen.js.
export default {
  input: './server/openapi.json',
  output: 'build/api',
  plugins: [{ name: 'zod', dates: { offset: true } }],
};
