const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');
const {handlePdfRequest} = require('./pdfMiddleware');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8080);

module.exports = (_environment, {mode}) => ({
  context: PROJECT_DIRECTORY,
  entry: './dev/index.tsx',
  output: {path: path.join(PROJECT_DIRECTORY, 'build/preview'), clean: true},
  devtool: mode === 'development' ? 'cheap-source-map' : false,
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // `.web.js` selects the UI libraries' own browser builds. The app has no such file.
    extensions: ['.tsx', '.ts', '.web.js', '.js'],
  },
  module: {
    rules: [
      {test: /\.tsx?$/, loader: 'esbuild-loader', options: {target: 'es2022'}},
      // React Navigation's ES modules omit file extensions.
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: 'dev/index.html', favicon: 'assets/icons/logo.svg'}),
    new DefinePlugin({__DEV__: mode === 'development'}),
  ],
  ignoreWarnings: [
    // Kysely's file-based migration loader, which the app does not call.
    {module: /kysely.+file-migration-provider/},
    // Optional dependencies, which their libraries require inside try blocks.
    /Can't resolve '(expo-font|react-native-reanimated|@react-native-vector-icons\/get-image)'/,
  ],
  performance: false,
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  devServer: {
    host: HOST,
    port: PORT,
    hot: false,
    static: false,
    client: {logging: 'warn'},
    setupMiddlewares: middlewares => [...middlewares, {path: '/pdf', middleware: handlePdfRequest}],
    onListening: () => console.log(`Tubito preview: http://${HOST}:${PORT}/`),
  },
});
