//! Photo files in UPLOAD_DIRECTORY.
//!
//! A file is listed in `unused_photo` whenever no row refers to it: from before it is written
//! until its name is saved, and again once that name is replaced or its row deleted. So neither a
//! failed request nor concurrent replacements leave a file behind.

use std::io::{self, ErrorKind};
use std::path::PathBuf;

use anyhow::{Context, Result};
use axum::http::header;
use axum::response::{IntoResponse, Response};
use chrono::TimeDelta;
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, QuerySelect};
use tokio::fs;
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use super::conversion::convert_to_jpeg;
use super::upload::PhotoUpload;
use crate::blocking::BlockingPool;
use crate::entities::unused_photo;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Each conversion may hold 100 MB of pixels.
const MAX_CONCURRENT_CONVERSIONS: usize = 2;
/// How long a new file may wait for its name to be saved. Far above the request timeout.
const NEW_FILE_RETENTION: TimeDelta = TimeDelta::hours(1);
const MAX_DELETIONS_PER_RUN: u64 = 1000;
const PARTIAL_EXTENSION: &str = "partial";

pub struct PhotoStorage {
    directory: PathBuf,
    conversion_pool: BlockingPool,
}

impl PhotoStorage {
    /// Creates `directory` if it is missing, and verifies that it is writable.
    pub async fn open(directory: PathBuf) -> Result<Self> {
        let storage = Self {
            directory,
            conversion_pool: BlockingPool::new("photo conversion", MAX_CONCURRENT_CONVERSIONS),
        };
        let probe = async {
            let name = generate_name();
            fs::create_dir_all(&storage.directory).await?;
            storage.write_file(&name, &[]).await?;
            storage.delete_file(&name).await
        };
        probe.await.context("UPLOAD_DIRECTORY is not writable")?;
        Ok(storage)
    }

    /// `name` must come from the database, after the caller's access was checked.
    pub async fn serve_file(&self, name: &str) -> ApiResult<Response> {
        let headers = [
            (header::CONTENT_TYPE, "image/jpeg"),
            (
                header::CACHE_CONTROL,
                "private, max-age=31536000, immutable",
            ),
            (header::VARY, "authorization"),
            (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        ];
        match fs::read(self.directory.join(name)).await {
            Ok(content) => Ok((headers, content).into_response()),
            Err(error) if error.kind() == ErrorKind::NotFound => Err(ApiError::not_found("photo")),
            Err(error) => Err(ApiError::internal(error)),
        }
    }

    /// Atomic and durable: `name` either does not exist or has all of `content`.
    async fn write_file(&self, name: &str, content: &[u8]) -> io::Result<()> {
        let path = self.directory.join(name);
        let partial_path = path.with_extension(PARTIAL_EXTENSION);
        let mut file = fs::File::create_new(&partial_path).await?;
        file.write_all(content).await?;
        file.flush().await?;
        file.sync_all().await?;
        fs::rename(partial_path, path).await?;
        fs::File::open(&self.directory).await?.sync_all().await
    }

    async fn delete_file(&self, name: &str) -> io::Result<()> {
        let path = self.directory.join(name);
        for path in [path.with_extension(PARTIAL_EXTENSION), path] {
            match fs::remove_file(path).await {
                Err(error) if error.kind() != ErrorKind::NotFound => return Err(error),
                _ => {}
            }
        }
        Ok(())
    }
}

fn generate_name() -> String {
    format!("{}.jpg", Uuid::new_v4().simple())
}

/// Converts and writes `upload`, and returns the name to save in a `photo_name` column.
pub(super) async fn store_photo(state: &AppState, upload: PhotoUpload) -> ApiResult<String> {
    let storage = &state.photo_storage;
    let conversion = storage
        .conversion_pool
        .run_task(move || convert_to_jpeg(&upload.photo));
    let jpeg = conversion.await?.map_err(|error| {
        let message = format!("photo is not a usable JPEG, PNG or WebP image: {error}");
        ApiError::new(ErrorCode::PhotoInvalid, message)
    })?;

    let name = generate_name();
    let row = unused_photo::Model {
        photo_name: name.clone(),
        delete_after: state.clock.now() + NEW_FILE_RETENTION,
    };
    unused_photo::Entity::insert(row.into_active_model())
        .exec_without_returning(&state.database)
        .await?;
    storage
        .write_file(&name, &jpeg)
        .await
        .map_err(ApiError::internal)?;
    Ok(name)
}

/// Idempotent, so instances may run it at the same time.
pub async fn delete_unused_photos(state: AppState) -> Result<()> {
    let photos = unused_photo::Entity::find()
        .filter(unused_photo::Column::DeleteAfter.lte(state.clock.now()))
        .limit(MAX_DELETIONS_PER_RUN)
        .all(&state.database)
        .await?;
    for photo in photos {
        if let Err(error) = state.photo_storage.delete_file(&photo.photo_name).await {
            tracing::warn!(%error, photo.photo_name, "cannot delete an unused photo, will retry");
            continue;
        }
        unused_photo::Entity::delete_by_id(photo.photo_name)
            .exec(&state.database)
            .await?;
    }
    Ok(())
}
