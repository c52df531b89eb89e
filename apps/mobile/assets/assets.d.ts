declare module '*.woff2' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  export { default } from '*.woff2';
}

declare module '*.html' {
  export { default } from '*.woff2';
}
