export { exportWebBuild as default } from '@dev/preview/web-build';
