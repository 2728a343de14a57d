//! Reads the repository's development files. They are not compiled in, so `server/` builds alone.

use std::path::{Path, PathBuf};

use anyhow::Context;
use serde::de::DeserializeOwned;

pub fn resolve_repository_path(relative_path: &str) -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("../..")
        .join(relative_path)
}

pub fn read_csv<T: DeserializeOwned>(relative_path: &str) -> anyhow::Result<Vec<T>> {
    csv::Reader::from_reader(read_file(relative_path)?.as_slice())
        .deserialize()
        .collect::<Result<_, _>>()
        .with_context(|| format!("cannot parse {relative_path}"))
}

pub fn read_json<T: DeserializeOwned>(relative_path: &str) -> anyhow::Result<T> {
    serde_json::from_slice(&read_file(relative_path)?)
        .with_context(|| format!("cannot parse {relative_path}"))
}

fn read_file(relative_path: &str) -> anyhow::Result<Vec<u8>> {
    std::fs::read(resolve_repository_path(relative_path))
        .with_context(|| format!("cannot read {relative_path}"))
}
