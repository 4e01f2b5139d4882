//! Authenticates sockets, and keeps their rooms equal to their account's shops.

use std::collections::HashMap;
use std::sync::Arc;
use std::sync::atomic::Ordering;

use sea_orm::{DbErr, FromQueryResult};
use serde::Deserialize;
use socketioxide::extract::{SocketRef, TryData};
use socketioxide::handler::ConnectHandler;
use uuid::Uuid;

use super::dispatcher::Message;
use crate::auth::session::{Session, authenticate_token};
use crate::database::{Database, build_statement};
use crate::error::ErrorCode;
use crate::state::AppState;

/// The messages of `connect_error`, which match the API's error codes.
const SESSION_EXPIRED: &str = "session_expired";
const SERVICE_UNAVAILABLE: &str = "service_unavailable";

#[derive(Deserialize)]
struct Credentials {
    token: String,
}

#[derive(FromQueryResult)]
struct SessionAccess {
    session_id: Uuid,
    shop_ids: Vec<Uuid>,
}

/// A room is named by a shop's or an account's id. The ids are random, so they never collide.
pub fn get_room(id: Uuid) -> String {
    id.simple().to_string()
}

pub fn accept_connections(state: &AppState) {
    // Weak, because the state owns the namespace that owns these handlers.
    let weak_state = Arc::downgrade(state);
    let authenticate = move |socket: SocketRef, TryData(credentials): TryData<Credentials>| {
        let state = weak_state.upgrade();
        async move {
            let token = credentials.map_err(|_| SESSION_EXPIRED)?.token;
            authenticate_socket(&state.ok_or(SERVICE_UNAVAILABLE)?, &socket, &token).await
        }
    };
    // Access can change while a socket authenticates, so the dispatcher checks it once more.
    let sender = state.realtime.dispatch_sender.clone();
    let handle_connection = async move |socket: SocketRef| {
        if sender
            .send(Message::SocketConnected(socket.clone()))
            .await
            .is_err()
        {
            socket.close_connection();
        }
    };
    state
        .realtime
        .io
        .ns("/", handle_connection.with(authenticate));
}

async fn authenticate_socket(
    state: &AppState,
    socket: &SocketRef,
    token: &str,
) -> Result<(), &'static str> {
    let _permit = state.realtime.authentication_permits.acquire().await;
    if !state.realtime.is_listening.load(Ordering::SeqCst) {
        return Err(SERVICE_UNAVAILABLE);
    }
    let session = authenticate_token(state, token)
        .await
        .map_err(|error| match error.code {
            ErrorCode::SessionExpired => SESSION_EXPIRED,
            _ => SERVICE_UNAVAILABLE,
        })?;
    let access = load_session_access(&state.database, vec![session.id])
        .await
        .map_err(|_| SERVICE_UNAVAILABLE)?;
    set_rooms(
        socket,
        session,
        access.get(&session.id).ok_or(SESSION_EXPIRED)?,
    );
    socket.extensions.insert(session);
    Ok(())
}

/// Closes each socket whose session has ended and updates the rooms of the others. Returns the
/// shops that they can access. If the database cannot tell, it closes them all.
pub async fn refresh_access(database: &Database, sockets: &[SocketRef]) -> Vec<Uuid> {
    let get_session = |socket: &SocketRef| socket.extensions.get::<Session>();
    let session_ids = sockets
        .iter()
        .filter_map(get_session)
        .map(|session| session.id)
        .collect();
    let access = load_session_access(database, session_ids).await.unwrap_or_else(|error| {
        tracing::warn!(%error, socket_count = sockets.len(), "cannot check access, closing sockets");
        HashMap::new()
    });
    for socket in sockets {
        match get_session(socket).and_then(|session| Some((session, access.get(&session.id)?))) {
            Some((session, shop_ids)) => set_rooms(socket, session, shop_ids),
            None => socket.close_connection(),
        }
    }
    access.into_values().flatten().collect()
}

fn set_rooms(socket: &SocketRef, session: Session, shop_ids: &[Uuid]) {
    socket.leave_all();
    socket.join(
        shop_ids
            .iter()
            .copied()
            .chain([session.account_id])
            .map(get_room)
            .collect::<Vec<_>>(),
    );
}

/// The shops of each session that still exists.
async fn load_session_access(
    database: &Database,
    session_ids: Vec<Uuid>,
) -> Result<HashMap<Uuid, Vec<Uuid>>, DbErr> {
    let sql = "
        SELECT id AS session_id,
               ARRAY(SELECT shop_id FROM shop_access WHERE account_id = session.account_id) AS shop_ids
        FROM session WHERE id = ANY ($1)";
    let rows = SessionAccess::find_by_statement(build_statement(sql, [session_ids.into()]))
        .all(database)
        .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.session_id, row.shop_ids))
        .collect())
}
