/// <reference types="expo/types" />

declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Config;
  export default preset;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
  }
}
