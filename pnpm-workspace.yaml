packages:
  - apps/*
  - packages/*

nodeLinker: hoisted

onlyBuiltDependencies:
  - '@tree-sitter-grammars/tree-sitter-kotlin'
  - better-sqlite3
  - esbuild
  - tree-sitter
  - tree-sitter-swift

ignoredBuiltDependencies:
  - tree-sitter-cli
  - unrs-resolver
