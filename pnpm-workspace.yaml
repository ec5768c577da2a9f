packages:
  - apps/*
  - packages/*

ignoredBuiltDependencies:
  - tree-sitter-cli
  - unrs-resolver

nodeLinker: hoisted

onlyBuiltDependencies:
  - '@tree-sitter-grammars/tree-sitter-kotlin'
  - better-sqlite3
  - esbuild
  - tree-sitter
  - tree-sitter-swift
patchedDependencies:
  expo-speech-recognition: patches/expo-speech-recognition.patch
